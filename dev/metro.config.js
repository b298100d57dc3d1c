const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// Not the whole root: every file that the server stores under .data/ would trigger a refresh.
const appDirectories = ["app", "assets", "constants", "src"].map((name) =>
  path.join(__dirname, "..", name),
);

module.exports = { ...config, watchFolders: [...config.watchFolders, ...appDirectories] };
