// Zustand's middleware uses `import.meta`, which is a syntax error in a bundle that is not a module.
module.exports = { presets: [['babel-preset-expo', { unstable_transformImportMeta: true }]] };
