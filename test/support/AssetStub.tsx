/** Jest cannot load SVG or CSS files; an illustration renders as nothing. */
export default function AssetStub(): null {
  return null;
}
