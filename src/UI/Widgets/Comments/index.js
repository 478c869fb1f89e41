export { CommentInput } from './CommentInput';
export { CommentList } from './CommentList';
export { CommentsSheet } from './CommentsSheet';
