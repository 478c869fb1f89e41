export { AvatarPicker } from './AvatarPicker';
export { BannerPicker } from './BannerPicker';
export { HandleField } from './HandleField';
export { ProfileCardPreview } from './ProfileCardPreview';
export { ProfileFields } from './ProfileFields';
export { useProfileForm } from './useProfileForm';
