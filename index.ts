// The task comes first: the system may start the app for it alone, and routes load lazily.
import '~/widget/background-refresh';
import 'expo-router/entry';
