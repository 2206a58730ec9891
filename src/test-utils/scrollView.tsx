import MockScrollView from '@react-native/jest-preset/jest/mocks/ScrollView';
import { cloneElement } from 'react';
import { Platform } from 'react-native';

/** As the real one does on Android, it puts itself inside its refresh control. */
export class ScrollView extends MockScrollView {
  render() {
    const scroller = super.render();
    const { refreshControl } = this.props;
    if (Platform.OS !== 'android' || !refreshControl) return scroller;
    return cloneElement(refreshControl, {}, cloneElement(scroller, {}, scroller.props.children[1]));
  }
}
