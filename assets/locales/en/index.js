import aboutStrings from './about.json';
import adsStrings from './ads.json';
import appStrings from './app.json';
import blockingStrings from './blocking.json';
import boostStrings from './boost.json';
import chatsStrings from './chats.json';
import commentsStrings from './comments.json';
import composerStrings from './composer.json';
import controlsStrings from './controls.json';
import conversationStrings from './conversation.json';
import countryFieldStrings from './countryField.json';
import createProfileStrings from './createProfile.json';
import createRoomStrings from './createRoom.json';
import deleteAccountStrings from './deleteAccount.json';
import deviceStrings from './device.json';
import duoListingRowStrings from './duoListingRow.json';
import editProfileStrings from './editProfile.json';
import feedStrings from './feed.json';
import findDuoStrings from './findDuo.json';
import followListStrings from './followList.json';
import gameStrings from './game.json';
import gameAccountsStrings from './gameAccounts.json';
import homeHeaderStrings from './homeHeader.json';
import languagePickerStrings from './languagePicker.json';
import lfgCardStrings from './lfgCard.json';
import linkAccountStrings from './linkAccount.json';
import matchDetailStrings from './matchDetail.json';
import matchesStrings from './matches.json';
import mediaStrings from './media.json';
import moderationQueueStrings from './moderationQueue.json';
import notificationSettingsStrings from './notificationSettings.json';
import notificationsStrings from './notifications.json';
import onboardingHeaderStrings from './onboardingHeader.json';
import passkeysStrings from './passkeys.json';
import playerRowStrings from './playerRow.json';
import postDetailStrings from './postDetail.json';
import postsStrings from './posts.json';
import proStrings from './pro.json';
import profileStrings from './profile.json';
import profileFormStrings from './profileForm.json';
import rankRangeSliderStrings from './rankRangeSlider.json';
import rankSummaryCardStrings from './rankSummaryCard.json';
import reportStrings from './report.json';
import roomStrings from './room.json';
import roomsStrings from './rooms.json';
import settingsStrings from './settings.json';
import signInStrings from './signIn.json';
import statTileStrings from './statTile.json';
import statsStrings from './stats.json';
import statsBreakdownStrings from './statsBreakdown.json';
import storeStrings from './store.json';
import storeItemStrings from './storeItem.json';
import timeStrings from './time.json';
import verifyCodeStrings from './verifyCode.json';
import voiceStrings from './voice.json';
import wishlistStrings from './wishlist.json';

export default {
    about: aboutStrings,
    ads: adsStrings,
    app: appStrings,
    blocking: blockingStrings,
    boost: boostStrings,
    chats: chatsStrings,
    comments: commentsStrings,
    composer: composerStrings,
    controls: controlsStrings,
    conversation: conversationStrings,
    countryField: countryFieldStrings,
    createProfile: createProfileStrings,
    createRoom: createRoomStrings,
    deleteAccount: deleteAccountStrings,
    device: deviceStrings,
    duoListingRow: duoListingRowStrings,
    editProfile: editProfileStrings,
    feed: feedStrings,
    findDuo: findDuoStrings,
    followList: followListStrings,
    game: gameStrings,
    gameAccounts: gameAccountsStrings,
    homeHeader: homeHeaderStrings,
    languagePicker: languagePickerStrings,
    lfgCard: lfgCardStrings,
    linkAccount: linkAccountStrings,
    matchDetail: matchDetailStrings,
    matches: matchesStrings,
    media: mediaStrings,
    moderationQueue: moderationQueueStrings,
    notificationSettings: notificationSettingsStrings,
    notifications: notificationsStrings,
    onboardingHeader: onboardingHeaderStrings,
    passkeys: passkeysStrings,
    playerRow: playerRowStrings,
    postDetail: postDetailStrings,
    posts: postsStrings,
    pro: proStrings,
    profile: profileStrings,
    profileForm: profileFormStrings,
    rankRangeSlider: rankRangeSliderStrings,
    rankSummaryCard: rankSummaryCardStrings,
    report: reportStrings,
    room: roomStrings,
    rooms: roomsStrings,
    settings: settingsStrings,
    signIn: signInStrings,
    statTile: statTileStrings,
    stats: statsStrings,
    statsBreakdown: statsBreakdownStrings,
    store: storeStrings,
    storeItem: storeItemStrings,
    time: timeStrings,
    verifyCode: verifyCodeStrings,
    voice: voiceStrings,
    wishlist: wishlistStrings
};
