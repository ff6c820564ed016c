import { onlineManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';

export function setOnline(isOnline: boolean): void {
  act(() => onlineManager.setOnline(isOnline));
}

afterEach(() => setOnline(true));
