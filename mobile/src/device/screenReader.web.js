// A browser does not tell, and react-native-web would always say yes.
export const isScreenReaderOn = async () => false;
