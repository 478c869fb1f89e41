module.exports = {
    presets: ['module:@react-native/babel-preset'],
    overrides: [
        {
            exclude: /node_modules/,
            plugins: [['module-resolver', { root: ['./src'], alias: { Assets: './assets', Test: './test' } }]]
        }
    ],
    plugins: ['react-native-worklets/plugin']
};
