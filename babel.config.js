const SOURCE_DIRECTORIES = ['App', 'UI', 'Queries', 'Api', 'Services', 'Constants', 'Utils'];
const alias = {
    ...Object.fromEntries(SOURCE_DIRECTORIES.map((directory) => [directory, `./src/${directory}`])),
    Assets: './assets',
    Test: './test'
};

module.exports = {
    presets: ['module:@react-native/babel-preset'],
    overrides: [{ exclude: /node_modules/, plugins: [['module-resolver', { alias }]] }],
    plugins: ['react-native-worklets/plugin']
};
