import { useContext } from 'react';
import { ViewportContext } from '../context/ViewportContext';

export const useViewport = () => useContext(ViewportContext);
