export const DISCLAIMER =
  'This app is not a substitute for medical or therapeutic care. It is not a medical device, and does not diagnose, treat, cure or prevent any condition. For your health, please see a professional.';
