const fs = require('node:fs');
const path = require('node:path');

const rootDirectory = path.resolve(__dirname, '..');

/** The `static` entries of webpack-dev-server that the browser map reads. */
function createMapStaticEntries() {
  const bundleEntry = {
    directory: path.join(rootDirectory, 'map-assets'),
    publicPath: '/map-assets',
    watch: false,
  };
  const configuredPath = process.env.STREET_TILES_PATH ?? '';
  const archivePath = path.resolve(rootDirectory, configuredPath);
  if (!fs.statSync(archivePath, {throwIfNoEntry: false})?.isFile()) {
    console.log(
      `No street archive at STREET_TILES_PATH="${configuredPath}": the map uses the overview archive only.`,
    );
    return [bundleEntry];
  }
  // With a file as its root, express.static serves that file and no sibling.
  const streetEntry = {
    directory: archivePath,
    publicPath: '/street-tiles',
    staticOptions: {redirect: false},
    serveIndex: false,
    watch: false,
  };
  return [bundleEntry, streetEntry];
}

module.exports = {createMapStaticEntries};
