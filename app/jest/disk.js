// A phone's files, by path, behind both of the file libraries.
const disk = new Map();
const under = folder =>
  [...disk.keys()].filter(path => path.startsWith(`${folder}/`));

async function unlink(path) {
  for (const each of [path, ...under(path)]) disk.delete(each);
}

exports.disk = disk;

exports.fileSystem = {
  CachesDirectoryPath: '/cache',
  DocumentDirectoryPath: '/documents',
  TemporaryDirectoryPath: '/tmp',
  exists: async path => disk.has(path) || under(path).length > 0,
  readdir: async folder => [
    ...new Set(
      under(folder).map(path => path.slice(folder.length + 1).split('/')[0]),
    ),
  ],
  stat: async path => ({size: disk.get(path).length}),
  read: async (path, length, position) =>
    disk.get(path).toString('latin1', position, position + length),
  unlink,
};

exports.blobUtil = {
  fs: {
    dirs: {DocumentDir: '/documents'},
    exists: exports.fileSystem.exists,
    mkdir: async () => undefined,
    async mv(from, to) {
      disk.set(to, disk.get(from));
      disk.delete(from);
    },
    unlink,
  },
};
