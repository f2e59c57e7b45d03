import { collectionScenes } from './collectionScenes';
import { courseScenes } from './courseScenes';
import { searchScenes } from './searchScenes';

export const scenes = [...searchScenes, ...courseScenes, ...collectionScenes];
