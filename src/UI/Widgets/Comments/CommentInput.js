import { PlaneIcon } from '@solar-icons/react-native/bold/plane';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsOnline } from 'Queries/connectivity';
import { CharacterCounter, FieldError, IconButton, TextField } from 'UI/Components';
import { Text } from 'UI/Primitives';
import { getErrorMessage } from 'Utils/errors';
import { styles } from './styles';
import { MAX_COMMENT_LENGTH, useCommentForm } from './useCommentForm';

const MIN_COUNTED_LENGTH = 400;

/**
 * The caller must keep one `post.id` while mounted.
 *
 * @param {object} props
 * @param {import('Api/schema').components['schemas']['PostRead']} props.post
 * @param {import('react').Ref<import('react-native').TextInput>} [props.inputRef]
 */
export function CommentInput({ post, inputRef }) {
    const { t } = useTranslation();
    const isOnline = useIsOnline();
    const form = useCommentForm(post.id);

    if (post.hidden_reason) {
        return (
            <Text variant='small' color='textMuted' align='center'>
                {t('errors.post_hidden')}
            </Text>
        );
    }
    return (
        <View style={styles.form}>
            <FieldError message={form.error && getErrorMessage(form.error)} />
            {form.length >= MIN_COUNTED_LENGTH ? (
                <CharacterCounter value={form.text.trim()} limit={MAX_COMMENT_LENGTH} />
            ) : null}
            <View style={styles.inputRow}>
                <TextField
                    multiline
                    // On a phone `rows` is also the maximum, so it applies only until there is text.
                    rows={form.text ? undefined : 1}
                    ref={inputRef}
                    aria-label={t('comments.inputLabel')}
                    placeholder={t(isOnline ? 'comments.placeholder' : 'comments.offlinePlaceholder')}
                    value={form.text}
                    onChangeText={form.setText}
                    style={styles.field}
                    boxStyle={styles.fieldBox}
                    inputStyle={styles.input}
                />
                <IconButton
                    variant='primary'
                    icon={PlaneIcon}
                    iconSize={20}
                    label={t('comments.send')}
                    disabled={!form.isValid || !isOnline}
                    isLoading={form.isSending}
                    onPress={form.submitComment}
                />
            </View>
        </View>
    );
}
