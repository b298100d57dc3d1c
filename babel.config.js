module.exports = {
  // zustand's middleware uses `import.meta`, which a Metro web bundle cannot run untransformed.
  presets: [["babel-preset-expo", { unstable_transformImportMeta: true }]],
};
