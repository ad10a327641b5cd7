export const components = {
  loadFailed: 'Couldn’t load this',
  notCached:
    'This is not saved on your phone yet. It loads when you are back online.',
  choose: 'Choose',
};
