import BlobUtil from 'react-native-blob-util'

const { fs } = BlobUtil

// Resolved on each use and never stored, because iOS moves the app's container at an update.
function getPhotoPath (fileName) {
  return `${fs.dirs.DocumentDir}/${fileName}`
}

function getPhotoUri (fileName) {
  return `file://${getPhotoPath(fileName)}`
}

// Android rejects `unlink` of a missing file.
async function deleteFile (path) {
  if (await fs.exists(path)) await fs.unlink(path)
}

// The system purges its temporary directory eventually.
function ignoreCleanupError () {}

/** The photo appears under `fileName` complete or not at all, so a crash or a full disk never uploads half a JPEG. */
async function savePhoto (temporaryUri, fileName) {
  const temporaryPath = temporaryUri.replace('file://', '')
  const photoPath = getPhotoPath(fileName)
  const partialPath = `${photoPath}.partial`

  // On iOS neither `cp` nor `mv` overwrites.
  await deleteFile(partialPath)
  await fs.cp(temporaryPath, partialPath)
  await deleteFile(photoPath)
  await fs.mv(partialPath, photoPath)
  await fs.unlink(temporaryPath).catch(ignoreCleanupError)
}

export const photoFiles = {
  savePhoto,
  getPhotoUri,
  hasPhoto: fileName => fs.exists(getPhotoPath(fileName)),
  deletePhoto: fileName => deleteFile(getPhotoPath(fileName)),
  getUploadPart: async fileName => ({ uri: getPhotoUri(fileName), type: 'image/jpeg', name: fileName })
}
