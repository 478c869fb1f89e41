import { DocumentTextIcon } from '@solar-icons/react-native/bold/document-text';
import { FlagIcon } from '@solar-icons/react-native/bold/flag';
import { LetterIcon } from '@solar-icons/react-native/bold/letter';
import { PaletteIcon } from '@solar-icons/react-native/bold/palette';
import { ShieldCheckIcon } from '@solar-icons/react-native/bold/shield-check';
import { TextSquareIcon } from '@solar-icons/react-native/bold/text-square';
import { ArrowRightUpIcon } from '@solar-icons/react-native/outline/arrow-right-up';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LogoMark } from 'Assets/art/brand';
import { useServerConfig } from 'Queries/config';
import { ListGroup, ListRow, Screen, ScreenHeader, ScreenScrollView, SectionTitle } from 'UI/Components';
import { Glow, Icon, Text } from 'UI/Primitives';
import { QueryFallback, UnofficialNotice, useOpenExternalUrl } from 'UI/Widgets';
import { version } from '../../../../package.json';
import { styles } from './styles';

const CREDITS = [
    { name: 'icons', icon: PaletteIcon, url: 'https://creativecommons.org/licenses/by/4.0/' },
    { name: 'typeface', icon: TextSquareIcon, url: 'https://openfontlicense.org/' },
    { name: 'flags', icon: FlagIcon, url: 'https://gitlab.com/catamphetamine/country-flag-icons' }
];

function LinkRow({ url, ...rowProps }) {
    const openUrl = useOpenExternalUrl();

    return (
        <ListRow
            role='link'
            hasChevron={false}
            trailing={<Icon icon={ArrowRightUpIcon} size={18} color='textMuted' />}
            onPress={() => openUrl(url)}
            {...rowProps}
        />
    );
}

function OperatorLinks({ config }) {
    const { t } = useTranslation();

    return (
        <ListGroup>
            <LinkRow
                icon={LetterIcon}
                title={t('about.support')}
                subtitle={config.support_email}
                url={`mailto:${config.support_email}`}
            />
            <LinkRow icon={DocumentTextIcon} title={t('about.terms')} url={config.terms_url} />
            <LinkRow icon={ShieldCheckIcon} title={t('about.privacy')} url={config.privacy_url} />
        </ListGroup>
    );
}

export function AboutScreen() {
    const { t } = useTranslation();
    const configQuery = useServerConfig();

    return (
        <Screen>
            <ScreenHeader title={t('about.title')} />
            <ScreenScrollView>
                <View style={styles.brand}>
                    <View aria-hidden>
                        <Glow size={120} opacity={0.4} />
                        <View>
                            <LogoMark width={72} height={72} />
                        </View>
                    </View>
                    <Text variant='title'>{t('signIn.wordmark')}</Text>
                    <Text variant='small' color='textMuted' selectable>
                        {t('about.version', { version })}
                    </Text>
                </View>
                <UnofficialNotice />
                <SectionTitle title={t('about.help')} style={styles.section} />
                <QueryFallback query={configQuery} isCompact>
                    <OperatorLinks config={configQuery.data} />
                </QueryFallback>
                <SectionTitle title={t('about.creditsTitle')} style={styles.section} />
                <ListGroup>
                    {CREDITS.map(({ name, icon, url }) => (
                        <LinkRow
                            key={name}
                            icon={icon}
                            title={t(`about.credits.${name}.title`)}
                            subtitle={t(`about.credits.${name}.subtitle`)}
                            url={url}
                        />
                    ))}
                </ListGroup>
            </ScreenScrollView>
        </Screen>
    );
}
