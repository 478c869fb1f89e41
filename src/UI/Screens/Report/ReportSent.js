import { useNavigation } from '@react-navigation/native';
import { ShieldCheckIcon } from '@solar-icons/react-native/bold/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, FormScrollView, ListGroup, ListRow } from 'UI/Components';
import { Avatar, useBlocking } from 'UI/Widgets';
import { styles } from './styles';

/** @param {{ receipt: import('Api/schema').components['schemas']['ReportReceipt'] }} props */
export function ReportSent({ receipt }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const [isBlocked, setIsBlocked] = useState(receipt.is_author_blocked);
    const { buildBlockAction, blockSheet } = useBlocking({ onBlocked: () => setIsBlocked(true) });
    const blockAction = buildBlockAction(receipt.author);

    return (
        <>
            <FormScrollView
                contentContainerStyle={styles.sentContent}
                footer={<Button label={t('controls.done')} onPress={() => navigation.goBack()} />}
            >
                <EmptyState
                    icon={ShieldCheckIcon}
                    iconColor='success'
                    title={t('report.thanksTitle')}
                    message={t('report.thanksMessage')}
                />
                <ListGroup>
                    <ListRow
                        leading={<Avatar user={receipt.author} />}
                        title={receipt.author.handle}
                        subtitle={t(isBlocked ? 'report.alreadyBlocked' : 'report.blockOffer')}
                        trailing={
                            isBlocked ? null : (
                                <Button
                                    isCompact
                                    variant='destructive'
                                    label={t('blocking.block')}
                                    aria-label={blockAction.label}
                                    disabled={blockAction.disabled}
                                    onPress={blockAction.onPress}
                                />
                            )
                        }
                    />
                </ListGroup>
            </FormScrollView>
            {blockSheet}
        </>
    );
}
