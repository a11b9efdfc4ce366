import FakeMapCanvas from './FakeMapCanvas';

export const createFakeMapService = () => ({ MapCanvas: FakeMapCanvas });
