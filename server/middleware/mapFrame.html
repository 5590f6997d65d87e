<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Yandex Maps</title>
    <style>
      html,
      body,
      #map {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
    </style>
  </head>
  <body>
    <div id="map"></div>
    <script>
      // The other end of these messages is `map/frameLink.js` in the shared package. Positions are [lat, lng].
      const NIGHT_FILTER = 'invert(1) hue-rotate(180deg) saturate(0.4) brightness(0.9)';
      const RETRY_MS = 30000;
      const tell = (type, detail) => parent.postMessage({ type, ...detail }, '*');
      const drawn = new Map();
      let map;
      let asked;

      const MAKERS = {
        line: ({ positions, options }) => new ymaps.Polyline(positions, {}, options),
        area: ({ positions, options }) => new ymaps.Polygon(positions, {}, options),
        pin: ({ positions, options }) => new ymaps.Placemark(positions, {}, options),
      };

      function reportMove(event) {
        const [center, zoom] = [event.get('newCenter'), event.get('newZoom')];
        const pixelDegrees = 360 / (256 * 2 ** zoom);
        const isEcho =
          Math.abs(zoom - asked.zoom) < 0.01 &&
          center.every((degrees, axis) => Math.abs(degrees - asked.center[axis]) < pixelDegrees);
        if (!isEcho) tell('move', (asked = { center, zoom }));
      }

      function createMap({ dark, interactive }) {
        const behaviors = interactive ? ['drag', 'multiTouch', 'scrollZoom'] : [];
        map = new ymaps.Map(
          'map',
          { ...asked, controls: [], behaviors },
          {
            autoFitToViewport: 'always',
            avoidFractionalZoom: false,
            suppressMapOpenBlock: true,
            yandexMapDisablePoiInteractivity: true,
          },
        );
        if (dark) map.panes.get('ground').getElement().style.filter = NIGHT_FILTER;
        map.layers.events.add('tileloadchange', (event) => event.get('readyTileNumber') > 0 && tell('tiles'));
        map.events.add('boundschange', reportMove);
        map.events.add('click', (event) => tell('tap', { center: event.get('coords') }));
        map.events.add('contextmenu', (event) => tell('longPress', { center: event.get('coords') }));
        tell('started');
      }

      const ORDERS = {
        start({ apiKey, ...settings }) {
          const script = document.createElement('script');
          script.src = `https://api-maps.yandex.ru/2.1/?${new URLSearchParams({ apikey: apiKey, lang: 'en_RU' })}`;
          script.onload = () => ymaps.ready(() => createMap(settings));
          script.onerror = () => setTimeout(ORDERS.start, RETRY_MS, { apiKey, ...settings });
          document.head.append(script);
        },
        look({ center, zoom }) {
          asked = { center, zoom };
          map?.setCenter(center, zoom);
        },
        draw({ added, removed }) {
          for (const number of removed) {
            map.geoObjects.remove(drawn.get(number));
            drawn.delete(number);
          }
          for (const overlay of added) {
            drawn.set(overlay.number, MAKERS[overlay.kind](overlay));
            map.geoObjects.add(drawn.get(overlay.number));
          }
        },
      };

      addEventListener('message', ({ source, data }) => source === parent && ORDERS[data.type]?.(data));
      tell('loaded');
    </script>
  </body>
</html>
