import { CheckCircleIcon } from '@solar-icons/react-native/bold/check-circle';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListGroup, ListRow } from 'UI/Components';
import { Icon } from 'UI/Primitives';
import { styles } from './styles';

const REASONS = ['harassment', 'hate', 'sexual_content', 'spam', 'cheating', 'other'];

/**
 * @param {object} props
 * @param {import('Api/schema').components['schemas']['ReportReason'] | null} props.value
 * @param {(reason: string) => void} props.onChange
 */
export function ReasonList({ value, onChange }) {
    const { t } = useTranslation();

    return (
        <ListGroup role='radiogroup' aria-label={t('report.question')}>
            {REASONS.map((reason) => (
                <ListRow
                    key={reason}
                    role='radio'
                    aria-checked={reason === value}
                    title={t(`report.reasons.${reason}.title`)}
                    subtitle={t(`report.reasons.${reason}.description`)}
                    trailing={
                        reason === value ? (
                            <Icon icon={CheckCircleIcon} color='cyan' />
                        ) : (
                            <View style={styles.emptyMark} />
                        )
                    }
                    hasChevron={false}
                    onPress={() => onChange(reason)}
                    style={[styles.reason, reason === value && styles.selectedReason]}
                />
            ))}
        </ListGroup>
    );
}
