import type {LucideIcon} from 'lucide-react-native';
import Briefcase from 'lucide-react-native/icons/briefcase';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import Coffee from 'lucide-react-native/icons/coffee';
import Hammer from 'lucide-react-native/icons/hammer';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Package from 'lucide-react-native/icons/package';
import Shapes from 'lucide-react-native/icons/shapes';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import SprayCan from 'lucide-react-native/icons/spray-can';
import Truck from 'lucide-react-native/icons/truck';

import {Category} from '@/api/generated/api';

export const CATEGORIES = Object.values(Category);

export const CATEGORY_ICONS: Record<Category, LucideIcon> = {
  retail: ShoppingBag,
  hospitality: Coffee,
  kitchen: ChefHat,
  cleaning: SprayCan,
  warehouse: Package,
  driving: Truck,
  office: Briefcase,
  care: HeartHandshake,
  trades: Hammer,
  other: Shapes,
};
