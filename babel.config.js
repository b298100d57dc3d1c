module.exports = (api) => {
  const isWeb = api.caller((caller) => caller?.platform === "web");
  return {
    presets: [
      [
        "babel-preset-expo",
        // zustand's middleware uses `import.meta`, which a Metro web bundle cannot run untransformed.
        { unstable_transformImportMeta: true, web: { worklets: false } },
      ],
    ],
    // The preset passes no options to this plugin. Only phones need each worklet's source text.
    plugins: isWeb ? [["react-native-worklets/plugin", { omitNativeOnlyData: true }]] : [],
  };
};
