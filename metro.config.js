const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
    // Metro would otherwise watch the server's virtual environment and every build product.
    resolver: { blockList: ['server', 'build'].map((directory) => new RegExp(`^${__dirname}/${directory}/`)) }
});
