export * from './CreateProfile';
export * from './EditProfile';
export * from './SignIn';
export * from './VerifyCode';
