import {Component} from 'react';
import EmptyState from './base/EmptyState';

/** Replaces `children` with a recovery screen after a render error. */
export default class ErrorBoundary extends Component {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="error"
        title="页面出了问题"
        description="已保存的标签和记录都还在。"
        action={{
          label: '回到首页',
          onPress: () => this.setState({hasError: false}),
        }}
      />
    );
  }
}
