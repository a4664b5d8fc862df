// Checks what can be checked in android/ and ios/ without their SDKs. It compiles no native code.
import './nativeChecks/androidProject.mjs';
import './nativeChecks/iosProject.mjs';
import './nativeChecks/nativeModules.mjs';
