import { useState } from 'react';

import {
  useCreateProductMutation,
  useDeleteProductImageMutation,
  useSetProductImageMutation,
  useUpdateProductMutation,
} from '../../../api/generated/endpoints';
import { MultipartBody } from '../../../api/MultipartBody';
import { parseAmount, parseCount } from '../../payments/amounts';

/** Saves the values of a product form: first the fields, then the photo. */
export function useSaveProduct(existingProductId) {
  const [createProduct] = useCreateProductMutation();
  const [updateProduct] = useUpdateProductMutation();
  const [setProductImage] = useSetProductImageMutation();
  const [deleteProductImage] = useDeleteProductImageMutation();
  // Set after creation too, so that saving again after a failed upload creates no second product.
  const [savedProductId, setSavedProductId] = useState(existingProductId);
  const [pickedFile, setPickedFile] = useState(null);
  const [uploadProgress, setUploadProgress] = useState(null);

  async function uploadPhoto(productId) {
    setUploadProgress(0);
    try {
      const body = new MultipartBody({ file: pickedFile }, setUploadProgress);
      await setProductImage({ productId, body }).unwrap();
    } finally {
      setUploadProgress(null);
    }
  }

  async function saveProduct({ imageUri, price, stock, ...fields }, dirtyFields) {
    const body = { ...fields, price: parseAmount(price) };
    // An unchanged count is omitted, because it would undo a sale made while the form was open.
    if (dirtyFields.stock && !fields.unlimited) {
      body.stock = parseCount(stock);
    }
    const request = savedProductId
      ? updateProduct({ productId: savedProductId, body })
      : createProduct({ body });
    const { id: productId } = await request.unwrap();
    setSavedProductId(productId);
    if (dirtyFields.imageUri) {
      await (imageUri ? uploadPhoto(productId) : deleteProductImage({ productId }).unwrap());
    }
  }

  return { saveProduct, setPickedFile, uploadProgress };
}
