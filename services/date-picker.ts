import DateTimePicker, {
  type AndroidNativeProps,
  type IOSNativeProps,
} from '@react-native-community/datetimepicker';
import { createElement, type ComponentType } from 'react';

export type DatePicker = ComponentType<IOSNativeProps | AndroidNativeProps>;

export const DeviceDatePicker: DatePicker = (props) => createElement(DateTimePicker, props);
