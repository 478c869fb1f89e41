import appStrings from './app.json';
import controlsStrings from './controls.json';
import deviceStrings from './device.json';
import gameStrings from './game.json';
import rankRangeSliderStrings from './rankRangeSlider.json';
import rankSummaryCardStrings from './rankSummaryCard.json';
import statTileStrings from './statTile.json';
import timeStrings from './time.json';

export default {
    app: appStrings,
    controls: controlsStrings,
    device: deviceStrings,
    game: gameStrings,
    rankRangeSlider: rankRangeSliderStrings,
    rankSummaryCard: rankSummaryCardStrings,
    statTile: statTileStrings,
    time: timeStrings
};
