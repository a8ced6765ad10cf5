// The darkness estimate's file is kept in core, since the server bundles it too.
import '../../../core/scripts/generate.mts';
