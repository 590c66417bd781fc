import { CodeStep } from './CodeStep'
import { EmailStep } from './EmailStep'

/**
 * Asks for an email address, then for the code sent to it. The code step is a second instance of this route
 * with an `email` param, so that every way of going back keeps the typed address.
 */
export const SignInScreen = ({ navigation, route }) => route.params?.email
  ? <CodeStep email={route.params.email} onBack={() => navigation.goBack()} />
  : <EmailStep onCodeSent={email => navigation.push('SignIn', { email })} />
