import { createFakeFileSystem } from '../../../dev/fakes/fakeFileSystem';
import { createDocumentStore } from '../documentStore';

let fileSystem;
let documents;

beforeEach(async () => {
  fileSystem = createFakeFileSystem();
  documents = createDocumentStore(fileSystem, '/documents');
  await documents.write('queue', { value: 'old' });
});

it('reads the last written value', async () => {
  await documents.write('queue', { value: 'new' });

  expect(await documents.read('queue')).toEqual({ value: 'new' });
});

it('keeps one file per document', async () => {
  await documents.write('queue', { value: 'new' });

  expect(fileSystem.listFilePaths()).toEqual(['/documents/queue/2.json']);
});

it('resolves with null for a missing document', async () => {
  expect(await documents.read('missing')).toBeNull();
});

it.each(['next.tmp', '2.json'])('reads the old value if a kill truncated %s', async fileName => {
  await fileSystem.writeFile(`/documents/queue/${fileName}`, '{"formatVersion":1,"da');

  expect(await documents.read('queue')).toEqual({ value: 'old' });
});

it('reads the new value if a kill left the old file behind', async () => {
  await fileSystem.writeFile('/documents/queue/10.json', '{"formatVersion":1,"data":"new"}');

  expect(await documents.read('queue')).toBe('new');
});

it('keeps the old value when the disk is full', async () => {
  fileSystem.setDiskFull(true);

  await expect(documents.write('queue', {})).rejects.toMatchObject({
    code: 'storage_write_failed',
  });
  expect(await documents.read('queue')).toEqual({ value: 'old' });
});

it('rejects on an I/O error instead of reporting the document as missing', async () => {
  jest.spyOn(fileSystem, 'readFile').mockRejectedValue(new Error('EIO'));

  await expect(documents.read('queue')).rejects.toThrow('EIO');
});

it('refuses a document in a newer format', async () => {
  await fileSystem.writeFile('/documents/queue/2.json', '{"formatVersion":99,"data":{}}');

  await expect(documents.read('queue')).rejects.toMatchObject({
    code: 'storage_format_unsupported',
  });
});
