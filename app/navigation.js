/** Closes every stacked screen and selects the Session tab. */
export const openSessionTab = (navigation) =>
  navigation.navigate('Tabs', { screen: 'Session' }, { pop: true });
