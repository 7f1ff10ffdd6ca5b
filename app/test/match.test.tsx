import { fireEvent, screen } from '@testing-library/react-native';
import { createApiClient } from '../../server/test/support/apiClient.ts';
import { callDevRoute, pressControl, renderApp } from './support/renderApp';
