/** Opens a tab from any screen, and closes the screens that cover the tabs. */
export const openTab = (navigation, tabName, params) =>
  navigation.navigate('Tabs', { screen: tabName, params }, { pop: true });
