import { TextInput } from 'react-native';
import { z } from 'zod';

// The bottom sheet's inputs call this on blur, and react-native-web has it under an older name.
TextInput.State.currentlyFocusedInput ??= TextInput.State.currentlyFocusedField;

// The page's content security policy forbids the generated code that zod would try.
z.config({ jitless: true });
