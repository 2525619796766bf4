exports.createMapStaticEntries = () => [];
