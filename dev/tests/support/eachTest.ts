import { afterEach, beforeEach } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import { testRoutes } from '../../routes';
import { aVisitor } from '../builders/people';
import { closeApp } from './app';
import { resetPhone } from './phone';

// A real server answers when it likes, so updates can't all happen inside `act`.
globalThis.IS_REACT_ACT_ENVIRONMENT = false;
configure({ asyncUtilTimeout: 20_000 });
// React records a stack for each element, and Jest's 100 frames make that slow.
Error.stackTraceLimit = 10;

beforeEach(async () => {
  resetPhone();
  await AsyncStorage.clear();
  await aVisitor().call(testRoutes.reset);
});

afterEach(() => closeApp());
