export * from './CreateProfile';
export * from './EditProfile';
export * from './GameAccounts';
export * from './LinkAccount';
export * from './MediaViewer';
export * from './SignIn';
export * from './VerifyCode';
