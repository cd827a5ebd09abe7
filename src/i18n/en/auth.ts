export const auth = {
  email: 'Email',
  password: 'Password',
  newPassword: 'New password',
  passwordHint: 'At least 8 characters',
  signIn: {
    title: 'Every trip,\nevery payment.',
    subtitle: 'Sign in to your transfer business.',
    submit: 'Sign in',
    forgotPassword: 'Forgot password?',
    createAccount: 'Create a company account',
    driverPrompt: 'Are you a driver?',
    join: 'Join with an invite code',
  },
  signUp: {
    title: 'Create your\ncompany account',
    subtitle: 'For a solo driver or a whole fleet.',
    companyName: 'Company name',
    companyNameHint: 'Working alone? Use your own name.',
    submit: 'Create account',
    responsibility:
      'Trajeto keeps your records. Bookings, prices and services are your own responsibility.',
  },
  join: {
    title: 'Join\nyour company',
    subtitle: 'Enter the invite code that your company sent you.',
    inviteCode: 'Invite code',
    submit: 'Join',
  },
  reset: {
    title: 'Reset\nyour password',
    subtitle: "We'll email you a code to choose a new one.",
    sendCode: 'Send code',
    codeSent: 'If {{email}} has an account, a code is on its way.',
    code: 'Code',
    submit: 'Save new password',
    resend: 'Send another code',
    success: 'Password changed. Sign in with the new one.',
  },
  signOut: {
    title: 'Sign out?',
    message: 'Your records stay in your account and are removed from this phone.',
    pendingMessage_one:
      "A payment is not confirmed yet. If you sign out now, you'll have to check yourself whether it was recorded.",
    pendingMessage_other:
      "{{count}} payments are not confirmed yet. If you sign out now, you'll have to check yourself whether they were recorded.",
    confirm: 'Sign out',
  },
};
