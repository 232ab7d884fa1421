import Control from './control';

/** A thumb-sized Control that shows only its `icon`. Its `label` is read aloud. */
export default function IconButton(props) {
	return <Control className="h-11 w-11" {...props} />;
}
