import clsx, {type ClassValue} from 'clsx';
import {twMerge} from 'tailwind-merge';

/** Joins conditional Tailwind classes; the last of two conflicting ones wins. */
export function mergeClassNames(...classNames: ClassValue[]): string {
  return twMerge(clsx(classNames));
}
