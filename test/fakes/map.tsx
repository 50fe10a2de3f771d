import {useEffect, useEffectEvent, useImperativeHandle, useState} from 'react';

/** Fakes `MapView`. The other members refer to the map that was mounted last and is still mounted. */
export function createFakeMap() {
  const pages = [];
  const findMessages = type => pages.at(-1)?.messages.filter(message => message.type === type) ?? [];

  function MapView({ref, onMessage}) {
    const [messages] = useState([]);
    const emit = useEffectEvent(message => onMessage(JSON.stringify(message)));
    useImperativeHandle(ref, () => ({postMessage: json => messages.push(JSON.parse(json))}), [messages]);

    useEffect(() => {
      const page = {messages, emit};
      pages.push(page);
      emit({type: 'ready'});
      return () => void pages.splice(pages.indexOf(page), 1);
    }, [messages]);

    return null;
  }

  function resolvePolyline({polylineId, ...line}) {
    const {polyline} = findMessages('addPolyline').find(message => message.polylineId === polylineId);
    return {...line, polyline};
  }

  return {
    MapView,
    /** All messages that the app has sent to the page. */
    get messages() {
      return pages.at(-1)?.messages ?? [];
    },
    /** Sends a message from the page to the app. */
    emit: message => void pages.at(-1).emit(message),
    getVehicle: () => findMessages('setVehicle').at(-1)?.vehicle ?? null,
    getScene() {
      const scene = findMessages('setScene').at(-1)?.scene;
      return scene && {...scene, lines: scene.lines.map(resolvePolyline)};
    },
  };
}
