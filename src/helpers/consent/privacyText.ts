/** What happens to an uploaded photo. The consent sheet and the Privacy screen both show it. */
export const PHOTO_PRIVACY_TEXT = {
  recipients:
    'Your photo goes to two AI providers, Anthropic and OpenAI, without your name, location or any ID.',
  ourServer: 'Our server never saves your photo, and discards it once your answer is ready.',
  providers:
    'They don’t train on it. They may keep it for up to 30 days to check for abuse, or longer for safety or legal reasons.',
};
