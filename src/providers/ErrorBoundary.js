import {Component} from 'react';
import CrashScreen from '~screens/startup/CrashScreen';

/** Reports a rendering error and offers to start again. React has no hook for this. */
class ErrorBoundary extends Component {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  componentDidCatch(error) {
    const {crashReporter, splash} = this.props.adapters;
    crashReporter.reportError(error);
    splash.hideSplash();
  }

  render() {
    return this.state.hasError ? (
      <CrashScreen onRestart={() => this.setState({hasError: false})} />
    ) : (
      this.props.children
    );
  }
}

export default ErrorBoundary;
