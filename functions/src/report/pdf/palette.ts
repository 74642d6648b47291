export const PALETTE = {
  primary: '#1B6640',
  primaryStrong: '#0D4428',
  primaryMuted: '#7FB898',
  primaryTint: '#E1EEE6',
  gold: '#E3BC62',
  panel: '#F5F2EB',
  rule: '#E2DDD1',
  text: '#1E2421',
  textSecondary: '#555B57',
  warningText: '#9A500C',
  white: '#FFFFFF',
};
