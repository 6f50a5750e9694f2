import { Platform } from 'react-native';

// Each entry imports packages that fail on the other platform, so only one of them is loaded.
if (Platform.OS === 'web') require('./browser-entry');
else require('./phone-entry');
