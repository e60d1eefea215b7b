export {CurrencyStepScreen} from './CurrencyStepScreen';
export {ReminderStepScreen} from './ReminderStepScreen';
export {ThemeStepScreen} from './ThemeStepScreen';
export {WelcomeScreen} from './WelcomeScreen';
