export * from './authService';
export * from './contexts';
export * from './profileService';
export * from './SignInForm';
export * from './SignUpForm';
export * from './ResetConfirmForm';
export * from './ResetRequestForm';
