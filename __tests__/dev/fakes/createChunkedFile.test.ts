import fc from 'fast-check';
import {createChunkedFile} from '../../../dev/fakes/createChunkedFile';

test('reads any range as if the chunks were one array', () => {
  fc.assert(
    fc.property(
      fc.array(fc.uint8Array()),
      fc.nat(),
      fc.nat(),
      (chunks, first, second) => {
        const file = createChunkedFile();
        chunks.forEach(file.append);
        const bytes = chunks.flatMap(chunk => [...chunk]);
        const byteOffset = first % (bytes.length + 1);
        const byteCount = second % (bytes.length - byteOffset + 1);

        expect([...file.read(byteOffset, byteCount)]).toEqual(
          bytes.slice(byteOffset, byteOffset + byteCount),
        );
      },
    ),
  );
});
