import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native-gesture-handler';

import { usePost } from 'Queries/posts';
import { Sheet } from 'UI/Components';
import { CommentInput } from './CommentInput';
import { CommentList } from './CommentList';
import { styles } from './styles';

/**
 * Open while mounted. It closes while another screen, such as a commenter's profile, covers its own.
 *
 * @param {object} props
 * @param {import('Api/schema').components['schemas']['PostRead']} props.post
 * @param {() => void} props.onClose
 */
export function CommentsSheet({ post, onClose }) {
    const { t } = useTranslation();
    // Reloads the post, so that its card's counts match the comments shown here.
    const { data: currentPost = post } = usePost(post.id);

    return (
        <Sheet
            isFullHeight
            isScrollable={false}
            isOpen={useIsFocused()}
            onClose={onClose}
            title={t('comments.title')}
            footer={<CommentInput post={currentPost} />}
        >
            <CommentList postId={post.id} renderScrollComponent={ScrollView} contentContainerStyle={styles.sheetList} />
        </Sheet>
    );
}
