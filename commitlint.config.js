module.exports = {
  extends: ['@commitlint/config-conventional'],
  // A body is written as unwrapped paragraphs.
  rules: { 'body-max-line-length': [0], 'footer-max-line-length': [0] },
};
