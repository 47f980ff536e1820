import {useEffect, useState} from 'react';

/** The open layers' setters, the topmost last. */
const layers: ((covered: boolean) => void)[] = [];

function tellLayers(): void {
  layers.forEach((tell, index) => tell(index < layers.length - 1));
}

/** Whether a later layer, such as a question, lies over this one. */
export function useCovered(): boolean {
  const [covered, setCovered] = useState(false);
  useEffect(() => {
    layers.push(setCovered);
    tellLayers();
    return () => {
      layers.splice(layers.indexOf(setCovered), 1);
      tellLayers();
    };
  }, []);
  return covered;
}
