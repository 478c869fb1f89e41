import { ArrowLeftIcon } from '@solar-icons/react-native/outline/arrow-left';
import { ShareIcon } from '@solar-icons/react-native/outline/share';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from 'Assets/theme';
import { useMatch } from 'Queries/stats';
import { IconButton, Screen, ScreenHeader } from 'UI/Components';
import { MatchBanner, QueryFallback } from 'UI/Widgets';
import { MatchSkeleton } from './MatchSkeleton';
import { MatchTabs } from './MatchTabs';
import { styles } from './styles';

// On a shorter window, the banner leaves no space between its buttons and its text.
const MIN_TALL_WINDOW_HEIGHT = 700;

/** Route params: `accountId` and `matchId`. */
export function MatchDetailScreen({ navigation, route }) {
    const { t } = useTranslation();
    const { top } = useSafeAreaInsets();
    const isTall = useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT;
    const { accountId, matchId } = route.params;
    const query = useMatch(accountId, matchId);
    const match = query.data;

    if (!match) {
        return (
            <Screen>
                <ScreenHeader />
                <QueryFallback query={query} skeleton={<MatchSkeleton />} />
            </Screen>
        );
    }
    const buttonTop = top + spacing.xs;

    return (
        <Screen hasTopInset={false}>
            <View style={[styles.buttons, { top: buttonTop }]}>
                <IconButton
                    variant='overArt'
                    icon={ArrowLeftIcon}
                    label={t('controls.back')}
                    onPress={() => navigation.goBack()}
                />
                {match.card.result === 'incomplete' ? null : (
                    <IconButton
                        variant='overArt'
                        icon={ShareIcon}
                        label={t('matchDetail.share')}
                        onPress={() =>
                            navigation.navigate('Composer', { match: { accountId, matchId, card: match.card } })
                        }
                    />
                )}
            </View>
            <MatchBanner
                match={match.card}
                style={{ paddingTop: buttonTop + sizes.touchTarget + (isTall ? spacing.xxl : spacing.xs) }}
            />
            <MatchTabs match={match} />
        </Screen>
    );
}
