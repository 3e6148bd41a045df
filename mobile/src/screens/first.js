/** The screens that a shift starts on. They use no form library, which keeps the first download small. */
export { Containers } from './containers/Containers';
export { Gate } from './gate/Gate';
export { Home } from './home/Home';
