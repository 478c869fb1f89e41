import appStrings from './app.json';
import controlsStrings from './controls.json';
import countryFieldStrings from './countryField.json';
import deviceStrings from './device.json';
import gameStrings from './game.json';
import languagePickerStrings from './languagePicker.json';
import lfgCardStrings from './lfgCard.json';
import onboardingHeaderStrings from './onboardingHeader.json';
import playerRowStrings from './playerRow.json';
import rankRangeSliderStrings from './rankRangeSlider.json';
import rankSummaryCardStrings from './rankSummaryCard.json';
import statTileStrings from './statTile.json';
import timeStrings from './time.json';

export default {
    app: appStrings,
    controls: controlsStrings,
    countryField: countryFieldStrings,
    device: deviceStrings,
    game: gameStrings,
    languagePicker: languagePickerStrings,
    lfgCard: lfgCardStrings,
    onboardingHeader: onboardingHeaderStrings,
    playerRow: playerRowStrings,
    rankRangeSlider: rankRangeSliderStrings,
    rankSummaryCard: rankSummaryCardStrings,
    statTile: statTileStrings,
    time: timeStrings
};
